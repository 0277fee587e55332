export default {
    "solar-eclipse": {
        title: "Solar eclipse",
        body: "The Moon passing in front of the Sun. It is total where the Moon hides all of the Sun, annular where the Moon is too far away to do so and leaves a ring, and partial where it hides only a part. A hybrid eclipse is total along some of its path and annular along the rest.",
        tonight:
            "Watch through eclipse glasses marked ISO 12312-2, never sunglasses. A camera or binoculars need a solar filter over the front. Only while the Sun is wholly covered is it safe to look without one."
    },
    "lunar-eclipse": {
        title: "Lunar eclipse",
        body: "The full Moon passing through the Earth's shadow. It is total when all of the Moon is in the shadow's dark core, the umbra, and turns copper red. It is partial when only some is, and penumbral when the Moon crosses only the pale outer shadow.",
        tonight:
            "It is safe to watch with bare eyes, and looks the same from everywhere that has the Moon up. A penumbral eclipse is a slight shading at best, and not worth a journey."
    },
    "eclipse-contacts": {
        title: "Contact times",
        body: "The moments at which each stage of an eclipse begins and ends: when the edges of the Sun and Moon, or of the Moon and the Earth's shadow, touch.",
        tonight:
            "Be set up before the first one. For the next few years they are good to about 15 seconds. The Earth's spin changes unpredictably, so late in the century they may be two minutes out."
    },
    "eclipse-magnitude": {
        title: "Eclipse magnitude",
        body: "How far the eclipse reaches across the Sun or Moon, as a part of its width. At 0.5 it reaches the centre, and from 1 it is total. For a penumbral eclipse it measures the pale outer shadow. It has nothing to do with the magnitude that measures brightness.",
        tonight:
            "Daylight hardly changes until a solar eclipse passes 0.8. A penumbral eclipse under about 0.6 cannot be noticed by eye."
    },
    obscuration: {
        title: "Obscuration",
        body: "How much of the Sun's disc is behind the Moon, or of the Moon's disc is in the dark core of the Earth's shadow, by area.",
        tonight:
            "A Sun that is 99% covered is still thousands of times brighter than a total eclipse, and still harms eyes. If you are near the path, travel into it."
    },
    "eclipse-path": {
        title: "Eclipse path",
        body: "The strip of ground that the core of the Moon's shadow crosses. Only there is a solar eclipse total or annular, and it lasts longest on the central line. A much wider region sees a partial eclipse.",
        tonight:
            "Stay well inside the path. Its edges are uncertain by several kilometres, and by more for eclipses decades away."
    }
};
