export default {
    "quiet-hours": {
        title: "Quiet hours",
        body: "A daily span, on your phone's clock, in which alerts are held. A held alert is sent when they end, if it is still true. X-class flares, and storms of G4 or more, come through anyway.",
        tonight:
            "Aurora is usually best around midnight. Leave quiet hours off if you want to be woken for it."
    },
    "alert-delivery": {
        title: "Push and background checks",
        body: "With push, a server reads Kp and flares every minute and sends the alert at once. Without it, your phone checks by itself whenever the system allows: every 15 minutes at best, and sometimes not for hours. Either way an event alerts you at most once in 6 hours.",
        tonight:
            "Battery saving and Do Not Disturb can delay or silence alerts. On a promising night, let this app through them."
    }
};
