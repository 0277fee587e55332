import { verify } from "node:crypto";

/** Whether a JSON Web Token was signed, as ES256 or RS256, by this key's owner. */
export const isSignedBy = (jwt, key) => {
    const [header, claims, signature = ""] = String(jwt).split(".");
    return verify(
        "sha256",
        Buffer.from(`${header}.${claims}`),
        { key, dsaEncoding: "ieee-p1363" },
        Buffer.from(signature, "base64url")
    );
};
