// Content on the header gradient looks the same in both color schemes.
const headerColors = {
  onHeader: '#FFFFFF',
  headerPanel: 'rgba(6, 24, 44, 0.24)',
  headerBorder: 'rgba(255, 255, 255, 0.22)',
  headerSelected: '#FFFFFF',
  onHeaderSelected: '#185A9D',
  onHeaderSelectedDanger: '#B42318',
  onHeaderSuccess: '#8DF2CE',
  onHeaderWarning: '#FFD98A',
  avatars: ['#43CEA2', '#F6C35B', '#9CC9F5', '#FFB3AB'],
  onAvatar: '#06231B',
};

export const lightColors = {
  ...headerColors,
  headerGradient: ['#0B7F73', '#185A9D'],
  background: '#F3F9FC',
  card: '#FFFFFF',
  muted: '#EAF1F6',
  divider: '#DDE7EE',
  text: '#111827',
  textSecondary: '#526071',
  inputBorder: '#7C8B9B',
  primary: '#185A9D',
  onPrimary: '#FFFFFF',
  primarySoft: '#E3EEF9',
  success: '#0B7A5E',
  successSoft: '#DDF6EC',
  warning: '#8A5300',
  warningSoft: '#FFF1D0',
  danger: '#B42318',
  dangerSoft: '#FEECEA',
  backdrop: 'rgba(11, 18, 32, 0.55)',
  shadow: 'rgba(24, 60, 90, 0.08)',
};

export const darkColors = {
  ...headerColors,
  headerGradient: ['#0A5750', '#123C6B'],
  background: '#0B1220',
  card: '#151F30',
  muted: '#1D2A3F',
  divider: '#26344A',
  text: '#E6EEF2',
  textSecondary: '#A3B1C2',
  inputBorder: '#7C8B9B',
  primary: '#43CEA2',
  onPrimary: '#06231B',
  primarySoft: '#12362F',
  success: '#5EDBB2',
  successSoft: '#12362F',
  warning: '#F6C35B',
  warningSoft: '#3A2D10',
  danger: '#FF9B91',
  dangerSoft: '#3F1B1B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

/** Maps each `tone` prop value to the names of its strong and soft colors. */
export const tones = {
  neutral: { strong: 'textSecondary', soft: 'muted' },
  primary: { strong: 'primary', soft: 'primarySoft' },
  success: { strong: 'success', soft: 'successSoft' },
  warning: { strong: 'warning', soft: 'warningSoft' },
  danger: { strong: 'danger', soft: 'dangerSoft' },
};
