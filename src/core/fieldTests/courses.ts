/** The ground plan of a test, in metres. */
export type Course =
  | {
      shape: 'lines';
      lines: { positionM: number; name?: string }[];
      /** Shaded tolerance or recovery zones. */
      zones: { fromM: number; toM: number }[];
      run: { fromM: number; toM: number };
    }
  | { shape: 'markers'; firstM: number; stepM: number }
  | { shape: 'tee'; stemM: number; armM: number }
  | { shape: 'track'; lapM: number };

export const SHUTTLE_COURSE: Course = {
  shape: 'lines',
  lines: [{ positionM: 0 }, { positionM: 20 }],
  zones: [],
  run: { fromM: 0, toM: 20 },
};

export const TRACK_COURSE: Course = { shape: 'track', lapM: 400 };
