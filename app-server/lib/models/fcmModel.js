import { ALERT_CHANNEL, MINUTE, SECOND } from "@aurora/core";
import { JWT } from "google-auth-library";
import { readFileSync } from "node:fs";

const ORIGIN = "https://fcm.googleapis.com";
const SCOPE = "https://www.googleapis.com/auth/firebase.messaging";
const TIMEOUT_MS = 10 * SECOND;

const readAccount = (file) => {
    const text = readFileSync(file, "utf8");
    const problem = "FCM_KEY_FILE must be a service account's JSON key.";
    let account;
    try {
        account = JSON.parse(text);
    } catch {
        // The parser's own message would quote the key
        throw new Error(problem);
    }
    if (!account?.project_id || !account.client_email || !account.private_key) {
        throw new Error(problem);
    }
    return account;
};

const refusal = ({ status, data, headers }) => {
    const { details = [], message = "" } = data?.error ?? {};
    const reason = details.find((each) => each.errorCode)?.errorCode ?? String(status);
    const isDead =
        ["UNREGISTERED", "SENDER_ID_MISMATCH"].includes(reason) ||
        (reason === "INVALID_ARGUMENT" && /registration token/i.test(message));
    const retryAfterMs =
        Number(headers.get("retry-after")) * SECOND || (status === 429 ? MINUTE : 0);
    return { outcome: isDead ? "dead" : "failed", reason, retryAfterMs };
};

/** The channel to Android phones, over FCM's HTTP v1 API. It answers as the APNs one does. */
export const createFcmChannel = ({ FCM_KEY_FILE, FCM_URL }) => {
    const account = readAccount(FCM_KEY_FILE);
    // The library's token address is fixed, so FCM_URL is applied to each request
    const toFcmUrl = (url, options) => fetch(FCM_URL + new URL(url).pathname, options);
    const client = new JWT({
        email: account.client_email,
        key: account.private_key,
        scopes: [SCOPE],
        transporterOptions: {
            timeout: TIMEOUT_MS,
            fetchImplementation: FCM_URL ? toFcmUrl : fetch
        }
    });

    return {
        send: async (token, { title, body, ...fields }, lifeMs) => {
            // expo-notifications shows a data message itself, and replaces one with its tag
            const message = {
                token,
                android: { priority: "high", ttl: `${Math.round(lifeMs / SECOND)}s` },
                data: {
                    title,
                    message: body,
                    body: JSON.stringify(fields),
                    channelId: ALERT_CHANNEL,
                    tag: fields.key
                }
            };
            try {
                await client.request({
                    method: "POST",
                    url: `${ORIGIN}/v1/projects/${account.project_id}/messages:send`,
                    data: { message }
                });
                return { outcome: "sent" };
            } catch ({ response }) {
                return response
                    ? refusal(response)
                    : { outcome: "failed", reason: "no reply" };
            }
        }
    };
};
