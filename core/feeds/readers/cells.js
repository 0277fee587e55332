import * as v from "valibot";

/**
 * Schema for a field that may have no value: anything that fails `schema` reads as null.
 * The field itself must be there, so a renamed one is not mistaken for an empty one.
 */
export const orNull = (schema) =>
    v.pipe(
        v.unknown(),
        v.transform((value) => {
            const result = v.safeParse(schema, value);
            return result.success ? result.output : null;
        })
    );
