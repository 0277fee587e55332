// The picture is drawn at this size and cropped to fill its box
export const WIDTH = 400;
export const HEIGHT = 580;
export const HORIZON = 372;

// The shade behind the words at its foot, in points
export const FOOT_HEIGHT = 300;

export const PAINTS = {
    zenith: "#03050d",
    darkHorizon: "#10203a",
    twilightHorizon: "#35578a",
    green: "#4df5a4",
    teal: "#27c9a6",
    magenta: "#c257c9",
    cloud: "#5a6880",
    farHills: "#0b1322"
};
