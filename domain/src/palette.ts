/** The colours of the app and the console. Every `…Text` colour reaches WCAG AA on a card and on its tint. */
export const LIGHT = {
  primary: '#1976D2',
  onPrimary: '#FFFFFF',
  primaryText: '#1565C0',
  primaryTint: '#E3F2FD',
  success: '#2E7D32',
  onSuccess: '#FFFFFF',
  successText: '#2E7D32',
  successTint: '#E8F5E8',
  warning: '#FF9800',
  onWarning: '#212121',
  warningText: '#8A4B00',
  warningTint: '#FFF3E0',
  error: '#D32F2F',
  onError: '#FFFFFF',
  errorText: '#C62828',
  errorTint: '#FFEBEE',
  header: '#1976D2',
  onHeader: '#FFFFFF',
  ground: '#FAFAFA',
  card: '#FFFFFF',
  variant: '#F5F5F5',
  text: '#212121',
  quietText: '#616161',
  outline: '#E0E0E0',
  fieldOutline: '#757575',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  primary: '#64B5F6',
  onPrimary: '#0A1929',
  primaryText: '#64B5F6',
  primaryTint: '#1E3A5F',
  success: '#66BB6A',
  onSuccess: '#0B1F0D',
  successText: '#66BB6A',
  successTint: '#1F3A24',
  warning: '#FFA726',
  onWarning: '#212121',
  warningText: '#FFA726',
  warningTint: '#5D3A00',
  error: '#EF5350',
  onError: '#121212',
  errorText: '#EF9A9A',
  errorTint: '#5D1A1A',
  header: '#1E3A5F',
  onHeader: '#FFFFFF',
  ground: '#121212',
  card: '#1E1E1E',
  variant: '#2C2C2C',
  text: '#FFFFFF',
  quietText: '#E0E0E0',
  outline: '#3A3A3A',
  fieldOutline: '#9E9E9E',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

/** How a state is named and coloured, the same in the app and the console. */
export interface Status {
  label: string;
  tone: Tone;
}

export function toneColors(palette: Palette, tone: Tone): { text: string; tint: string } {
  if (tone === 'neutral') return { text: palette.quietText, tint: palette.variant };
  return { text: palette[`${tone}Text`], tint: palette[`${tone}Tint`] };
}
