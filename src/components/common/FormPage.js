import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Page } from './Page';
import { PageFooter } from './PageFooter';
import { ScrollContent } from './ScrollContent';

/** A white Page with scrolling fields and a fixed `footer`. */
export function FormPage({ footer, children, ...pageProps }) {
  return (
    <Page background="card" {...pageProps}>
      <ScrollContent contentStyle={styles.content}>{children}</ScrollContent>
      <PageFooter>{footer}</PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, paddingBottom: SPACE.lg },
});
