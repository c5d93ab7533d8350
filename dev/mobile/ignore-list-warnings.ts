/** The phone needs these props. LegendList's web build passes them on to a div, and React reports each one. */
const PHONE_ONLY_PROPS = ['keyboardShouldPersistTaps', 'keyboardDismissMode'];

/** Keeps those two reports out of Expo's error overlay. */
export function ignoreListWarnings(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    // React passes a format string, and then the name of the prop.
    if (!PHONE_ONLY_PROPS.includes(String(values[1]))) logError(...values);
  };
}
