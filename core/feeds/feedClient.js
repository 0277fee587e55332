// Kept out of index.js: importing axios starts Node's fetch, which needs WebAssembly and so
// crashes a process that runs with --jitless.
import axios from "axios";

import { SECOND } from "../units.js";

const FEED_TIMEOUT_MS = 10 * SECOND;
export const MAX_BODY_BYTES = 20 * 1024 * 1024;

const TOO_LARGE = "The reply is over 20 MB";

const refusal = ({ status, headers }) =>
    Object.assign(new Error(`The provider answered with error ${status}`), {
        status,
        retryAfterMs: Number(headers["retry-after"]) * SECOND || 0
    });

/**
 * The shipped FeedClient. A FeedClient is any object whose `get(url, etag)` resolves to
 * `{ text, etag }`, with null `text` when unchanged, so tests can swap in fixtures. Its
 * errors carry `status` when the provider answered.
 */
export const createFeedClient = ({ timeoutMs = FEED_TIMEOUT_MS } = {}) => ({
    get: async (url, etag = null) => {
        // axios's own timeout and size limit are not enforced alike on every platform
        const request = new AbortController();
        let problem = "No connection";
        const stop = (reason) => {
            problem = reason;
            request.abort();
        };
        const timer = setTimeout(stop, timeoutMs, "The provider did not answer in time");

        let reply;
        try {
            reply = await axios.get(url, {
                headers: etag ? { "If-None-Match": etag } : {},
                responseType: "text",
                validateStatus: null,
                signal: request.signal,
                onDownloadProgress: ({ loaded, total }) => {
                    if (Math.max(loaded, total ?? 0) > MAX_BODY_BYTES) stop(TOO_LARGE);
                }
            });
        } catch (cause) {
            throw new Error(problem, { cause });
        } finally {
            clearTimeout(timer);
        }

        if (reply.status === 304) return { text: null, etag };
        if (reply.status !== 200) throw refusal(reply);
        if (reply.data.length > MAX_BODY_BYTES) throw new Error(TOO_LARGE);
        return { text: reply.data, etag: reply.headers.etag ?? null };
    }
});
