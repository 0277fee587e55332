/** The five tabs, in order. `name` is the route's. */
export const TABS = [
    { name: "index", title: "Tonight", icon: "weather-night" },
    { name: "aurora", title: "Aurora", icon: "aurora" },
    { name: "solar", title: "Solar", icon: "white-balance-sunny" },
    { name: "sky", title: "Sky", icon: "telescope" },
    { name: "events", title: "Events", icon: "calendar-star" }
];
