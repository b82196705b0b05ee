const REFUSED = /^Failed to load resource: the server responded with a status of (\d+)/;
const UNREACHED = /net::ERR_(INTERNET_DISCONNECTED|FAILED)|^WebSocket connection to .* failed/;

/** Collects the console errors and uncaught exceptions of every page that a test opens. */
export function watchFaults(origin) {
  const faults = [];
  const allowances = [];

  return {
    watch(context) {
      context.on('weberror', (fault) => {
        const { stack, message } = fault.error();
        faults.push({ text: `Uncaught ${stack || message}` });
      });
      context.on('console', (message) => {
        if (message.type() !== 'error') return;
        faults.push({ text: message.text(), url: message.location().url.replace(origin, '') });
      });
    },

    /** Chromium logs each failed request as an error, so a test declares those that it causes. */
    allow: {
      refusal(status, path = '') {
        allowances.push(
          ({ text, url }) => REFUSED.exec(text)?.[1] === String(status) && url.includes(path),
        );
      },
      offline() {
        allowances.push(({ text }) => UNREACHED.test(text));
      },
    },

    unexpected: () => faults.filter((fault) => !allowances.some((allows) => allows(fault))),
  };
}
