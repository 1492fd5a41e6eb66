const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats seconds as `m:ss`, or `h:mm:ss` from one hour. */
export const formatClock = (durationSec: number): string => {
  const wholeSec = Math.round(durationSec);
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = padTwoDigits(wholeSec % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

/** Formats a countdown: bare seconds under a minute, so that the digits can be larger. */
export const formatCountdown = (wholeSec: number): string =>
  wholeSec < 60 ? String(wholeSec) : formatClock(wholeSec);
