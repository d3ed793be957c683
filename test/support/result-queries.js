import { screen, within } from '@testing-library/react-native';

/** The word on the verdict banner, or null if no banner is displayed. */
export function getVerdict() {
  const banner = screen.queryByTestId('verdict-banner');
  return (
    banner && within(banner).getByText(/^(PASS|FAIL|REVIEW)$/).props.children
  );
}
