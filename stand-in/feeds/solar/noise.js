/** A repeatable scatter between -1 and 1, so that replies compress no better than real ones. */
export const scatter = (n, seed = 0) => {
    const hash = Math.abs(Math.sin(n * 12.9898 + seed * 78.233) * 43758.5453);
    return (hash % 1) * (hash % 2 < 1 ? 1 : -1);
};

export const rounded = (value, decimals) => Number(value.toFixed(decimals));
