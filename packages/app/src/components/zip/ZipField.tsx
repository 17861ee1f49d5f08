import { parseZip } from "@sassafras/shared/preserves/zip";
import { useState, type ReactElement, type Ref } from "react";
import { Keyboard, StyleSheet, View, type TextInput } from "react-native";

import { lookUpZip } from "../../services/zipLookup";
import { spacing } from "../../theme";
import { Banner, IconButton, SearchField } from "../ui";

interface ZipFieldProps {
  ref?: Ref<TextInput>;
  /** Checked at once, since it can come from a link. */
  initialText?: string;
  isFloating?: boolean;
  onZipFound: (zip: string) => void;
}

function getZipError(text: string): string | null {
  const zip = parseZip(text);
  if (!zip) return "Enter a 5-digit zip code.";
  return lookUpZip(zip) ? null : "Zip not found.";
}

export function ZipField({
  ref,
  initialText = "",
  isFloating = false,
  onZipFound,
}: ZipFieldProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(() => (initialText ? getZipError(initialText) : null));

  function submitZip(): void {
    const zipError = getZipError(text);
    setError(zipError);
    if (zipError) return;
    Keyboard.dismiss();
    onZipFound(text.trim());
  }

  const searchButton = (
    <IconButton
      icon="arrow-forward"
      color="primary"
      accessibilityLabel="Search"
      onPress={submitZip}
    />
  );
  return (
    <View style={styles.container}>
      <SearchField
        ref={ref}
        label="Search by zip code"
        value={text}
        isFloating={isFloating}
        inputMode="numeric"
        autoComplete="postal-code"
        submitBehavior="submit"
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitZip}
        trailing={text === "" ? null : searchButton}
      />
      {error ? <Banner tone="danger" message={error} isAlert /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
