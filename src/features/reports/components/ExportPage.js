import { Page } from '../../../components/common/Page';
import { useLayout } from '../../../hooks/useLayout';

/** A Page whose header holds `exportAction`, the props of an ActionButton, on a phone. A tablet has it in TabletPage. */
export function ExportPage({ exportAction, ...pageProps }) {
  const { isTablet } = useLayout();
  const { icon, label, isDisabled, isBusy, onPress } = exportAction;
  const headerAction = { icon: isBusy ? 'timer-sand' : icon, label, disabled: isBusy, 'aria-busy': isBusy, onPress };
  return <Page action={!isTablet && !isDisabled && headerAction} {...pageProps} />;
}
