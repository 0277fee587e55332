// The showers worth going out for. Dates, solar longitude (J2000), radiant (J2000), population
// index and ZHR are from the International Meteor Organization's 2026 Meteor Shower Calendar.
// The last figure is our own round one: the days from the peak in which the rate halves.
const ROWS = [
    ["QUA", "Quadrantids", "12-28", "01-12", 283.15, 230, 49, 2.1, 80, 0.2],
    ["ACE", "Alpha Centaurids", "01-31", "02-20", 319.4, 211, -58, 2.0, 6, 1.5],
    ["LYR", "Lyrids", "04-14", "04-30", 32.32, 271, 34, 2.1, 18, 0.7],
    ["ETA", "Eta Aquariids", "04-19", "05-28", 45.5, 338, -1, 2.4, 50, 3.5],
    ["SDA", "Southern Delta Aquariids", "07-12", "08-23", 128, 340, -16, 2.5, 25, 3.5],
    ["CAP", "Alpha Capricornids", "07-03", "08-15", 128, 307, -10, 2.5, 5, 7],
    ["PER", "Perseids", "07-17", "08-24", 140, 48, 58, 2.2, 100, 1.3],
    ["DRA", "Draconids", "10-06", "10-10", 195.4, 262, 54, 2.6, 5, 0.3],
    ["ORI", "Orionids", "10-02", "11-07", 208, 95, 16, 2.5, 20, 2.5],
    ["STA", "Southern Taurids", "09-20", "11-20", 223, 52, 15, 2.3, 7, 10],
    ["NTA", "Northern Taurids", "10-20", "12-10", 230, 58, 22, 2.3, 5, 10],
    ["LEO", "Leonids", "11-06", "11-30", 235.27, 152, 22, 2.5, 15, 1],
    ["PUP", "Puppid-Velids", "12-01", "12-15", 255, 123, -45, 2.9, 10, 6],
    ["GEM", "Geminids", "12-04", "12-20", 262.2, 112, 33, 2.6, 150, 0.7],
    ["URS", "Ursids", "12-17", "12-26", 270.7, 217, 76, 2.8, 10, 0.5]
];

export const METEOR_SHOWERS = ROWS.map(
    ([code, name, from, to, solarLongitudeDeg, ra, dec, index, zhr, halvingDays]) => ({
        code,
        name,
        active: [from, to],
        solarLongitudeDeg,
        radiantRa: ra,
        radiantDec: dec,
        populationIndex: index,
        zhr,
        halvingDays
    })
);
