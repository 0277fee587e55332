/** The route of a pass from `usePasses`. It holds all that a cold start needs. */
export const passHref = ({ source, noradId, max, train }) =>
    `/pass/${source}/${noradId}/${max.time}${train ? `?train=${train.count}` : ""}`;
