export const PALETTE = {
  green: '#2E7D32',
  greenDark: '#1B5E20',
  greenTint: '#E8F5E9',
  water: '#1565C0',
  waterTint: '#E3F2FD',
  waterChart: '#1E88E5',

  text: '#1A1A2E',
  textMuted: '#5F6368',
  textInverse: '#FFFFFF',
  textInverseMuted: '#C9C9D6',

  canvas: '#F5F5F5',
  card: '#FFFFFF',
  divider: '#EEEEEE',
  disabled: '#E6E6E6',
  inverse: '#1A1A2E',
  scrim: 'rgba(26, 26, 46, 0.5)',
  headerButton: 'rgba(255, 255, 255, 0.16)',

  warning: '#9A4B00',
  warningTint: '#FFF3E0',
  error: '#C62828',
  errorTint: '#FFEBEE',

  zoneFill: 'rgba(76, 175, 80, 0.25)',
  runningZoneFill: 'rgba(30, 136, 229, 0.55)',
  editedBoundary: '#FFD600',
};
