const BASE64_RUN = /[A-Za-z0-9+/]{8,}/g;

/** Which of the secrets show in a text, as it is or with its base64 decoded from any offset. */
export function leaksIn(text, secrets) {
  const decoded = (text.match(BASE64_RUN) ?? []).flatMap((run) =>
    [0, 1, 2, 3].map((offset) => Buffer.from(run.slice(offset), 'base64').toString('latin1')),
  );
  const readings = [text, ...decoded].map((reading) => reading.toLowerCase());
  return secrets.filter((secret) => readings.some((each) => each.includes(secret.toLowerCase())));
}
