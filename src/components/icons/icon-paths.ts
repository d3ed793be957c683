const CIRCLE = 'M12 2.5a9.5 9.5 0 1 0 0 19 9.5 9.5 0 0 0 0-19z';

/** Stroked outlines on a 24 by 24 grid. */
export const iconPaths = {
  back: 'M20 12H4m7-7-7 7 7 7',
  calendar: 'M4 5.5h16V20H4zM4 10h16M8 3v4m8-4v4',
  camera:
    'M3 7.5h4L9 5h6l2 2.5h4V19H3zM12 9.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z',
  check: 'm4.5 12.5 5 5 10-11',
  chevronDown: 'm6 9 6 6 6-6',
  clock: `${CIRCLE}M12 7v5.5l3.5 2`,
  close: 'm6 6 12 12M18 6 6 18',
  door: 'M3 21h18M6 21V3h12v18M6 3l7 2.5v13L6 21m4.5-9.5v1',
  fail: 'M8 2.5h8L21.5 8v8L16 21.5H8L2.5 16V8zM8.5 8.5l7 7m0-7-7 7',
  filter: 'M3.5 5h17L14 13v6l-4 2v-8z',
  flag: 'M5 21V4h14l-3 4.5 3 4.5H5',
  info: `${CIRCLE}M12 11v6m0-9.5v.1`,
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4m-4 4v2',
  pass: `${CIRCLE}M7.5 12.5l3 3 6-7`,
  repeat: 'M4 11V7h16l-3.5-3.5M20 13v4H4l3.5 3.5',
  review: 'M12 3 22 20.5H2zM12 9.5V14m0 3.2v.1',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13zM15.5 15.5l5 5',
  settings:
    'M3 7h10m5 0h3M3 17h3m5 0h10M15.5 4.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5zM8.5 14.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
  torch: 'M7 2.5h10V7l-2.5 4v10.5h-5V11L7 7zM7 6.5h10M12 13.5v2',
  trash: 'M4 6.5h16M9 6.5V3.5h6v3M6 6.5 7 21h10l1-14.5M10 11v6m4-6v6',
};

export type IconName = keyof typeof iconPaths;
