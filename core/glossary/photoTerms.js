export default {
    iso: {
        title: "ISO",
        body: "How much the camera amplifies the light that it gathers. A higher ISO gives a brighter but grainier picture.",
        tonight: "Start at the suggested value, and double it if the picture is too dark."
    },
    shutter: {
        title: "Shutter time",
        body: "How long the camera gathers light. Too long, and stars become streaks and fast aurora a smear. The longest safe time is about 500 seconds divided by 1.5 times the focal length.",
        tonight:
            "Use a tripod and a two-second timer. Shorten the time if the aurora starts to dance."
    },
    aperture: {
        title: "Aperture (f-number)",
        body: "How wide the lens opens. A smaller f-number, such as f/1.8, lets in more light. The smallest that yours allows is printed on the lens.",
        tonight: "Open it fully, and focus by hand on a bright star."
    },
    "focal-length": {
        title: "Focal length",
        body: "How wide a view the lens takes in, in millimetres as printed on it. Smaller is wider.",
        tonight:
            "From 10 to 24 mm takes in a whole display, and allows a longer shutter time."
    },
    "leave-by": {
        title: "Leave by",
        body: "The start of the best window, less your drive and 15 minutes to set up.",
        tonight:
            "It moves when the forecast does, so look again before you go, and check the roads."
    }
};
