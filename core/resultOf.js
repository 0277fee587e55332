/** Runs a generator to its end with no pause, and gives what it returns. */
export const resultOf = (steps) => {
    let step = steps.next();
    while (!step.done) step = steps.next();
    return step.value;
};
