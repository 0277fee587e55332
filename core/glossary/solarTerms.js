export default {
    bz: {
        title: "Bz",
        body: "The north-south part of the magnetic field that the solar wind carries, in nanoteslas (nT). When it points south, shown as a negative number, it links up with Earth's field and lets energy in.",
        tonight:
            "It is the best short-notice sign there is. Below -5 nT for half an hour or more, expect the aurora to brighten within the hour. While it points north, even fast wind does little."
    },
    "solar-wind": {
        title: "Solar wind",
        body: "The thin gas that blows out from the Sun, usually at 300 to 450 km/s (190 to 280 mi/s). Spacecraft measure it 30 to 90 minutes before it reaches Earth.",
        tonight:
            "Above about 500 km/s (310 mi/s) the aurora is livelier, so long as Bz points south."
    },
    "wind-density": {
        title: "Solar wind density",
        body: "How many protons there are in each cubic centimetre of the solar wind. About 5 is usual.",
        tonight:
            "A sudden jump in both density and speed often means that a CME is arriving."
    },
    cme: {
        title: "CME (coronal mass ejection)",
        body: "A cloud of magnetised gas thrown off the Sun. Most miss Earth. One that is aimed at us takes one to five days to arrive, and these cause the biggest aurora storms.",
        tonight:
            "Predicted arrivals are often 10 hours out either way, and some never come. Watch Bz and the wind's speed for the real thing."
    },
    "half-angle": {
        title: "CME width and direction",
        body: "A CME spreads out as a cone. Its width is the cone's full angle, and its direction is how far the middle of the cone points away from Earth.",
        tonight:
            "The nearer Earth is to the middle, the harder the hit. At the edge it is a glancing blow, which often brings little."
    },
    stream: {
        title: "High-speed stream",
        body: "Fast solar wind from a coronal hole. It sweeps past Earth for a few days, and often comes back 27 days later when the Sun has turned once. Forecasters write it CH HSS, and call the squeezed wind at its front a CIR.",
        tonight:
            "Streams give several good nights in a row at high latitudes, but seldom a big storm."
    },
    "coronal-hole": {
        title: "Coronal hole",
        body: "A region where the Sun's magnetic field opens into space and lets fast wind out. It shows as a dark patch in the SUVI 195 image. Its polarity, positive or negative, is whether that field points out or in.",
        tonight:
            "Wind from a hole near the middle of the Sun reaches Earth two to four days later."
    },
    "flare-class": {
        title: "Solar flare classes",
        body: "A flare is a flash of X-rays from the Sun. The classes are A, B, C, M and X, each ten times stronger than the last, and the number multiplies the letter: M5 is five times M1.",
        tonight:
            "A flare makes no aurora itself. M and X flares often launch a CME, which may do so days later."
    },
    "x-ray-flux": {
        title: "X-ray flux",
        body: "How bright the Sun is in X-rays, measured each minute by a GOES satellite. The chart's bands are the flare classes, and each spike is a flare.",
        tonight:
            "A high spike that takes hours to fade is the kind that comes with a CME."
    },
    "flare-odds": {
        title: "Flare chances",
        body: "NOAA's estimate of the chance of at least one flare of each class, on each of the three days that its forecast covers.",
        tonight: "High chances of M or X flares make the coming week worth watching."
    },
    "r-scale": {
        title: "Radio blackout (R1 to R5)",
        body: "NOAA's five levels of short-wave radio loss on Earth's day side, caused by flares. R1 is an M1 flare, R2 M5, R3 X1, R4 X10 and R5 X20.",
        tonight: "It changes nothing in the night sky, but shows that the Sun is active."
    },
    "s-scale": {
        title: "Radiation storm (S1 to S5)",
        body: "NOAA's five levels of fast protons from the Sun. They matter to satellites, astronauts and polar flights, and do not reach the ground.",
        tonight: "One often begins when a fast CME has been launched towards us."
    },
    suvi: {
        title: "SUVI images",
        body: "The Sun in extreme ultraviolet light, from a GOES satellite, in false colour. The number is the wavelength in angstroms: 304 shows cooler gas low down, 171 magnetic loops, and 195 the hot corona.",
        tonight:
            "Bright knots are active regions, which can flare. Large dark patches in 195 are coronal holes."
    },
    coronagraph: {
        title: "Coronagraph (LASCO)",
        body: "A camera on the SOHO spacecraft that covers the Sun with a disc, to show the faint gas around it. C2 looks close in and C3 five times further out. Gaps of many hours between images are normal.",
        tonight:
            "A bright arc on one side is a CME going sideways. A ring all the way round is one heading towards us, or straight away."
    },
    "sunspot-number": {
        title: "Sunspot number",
        body: "A daily count of the dark spots on the Sun, with ten added for each group. It runs from 0 at the quietest to over 200. The smoothed number is its average over 13 months.",
        tonight: "More spots mean more flares and CMEs over the coming weeks."
    },
    f107: {
        title: "F10.7 radio flux",
        body: "The Sun's radio brightness at a wavelength of 10.7 cm, in solar flux units (sfu). It runs from about 65 on a quiet Sun to over 200 on a busy one.",
        tonight: "It describes the month, not the night."
    },
    "solar-cycle": {
        title: "Solar cycle",
        body: "The Sun's activity rises and falls over about 11 years, though cycles have lasted from 9 to 14. The bar assumes 11.",
        tonight:
            "Big storms are most common around the peak and in the three years after it."
    }
};
