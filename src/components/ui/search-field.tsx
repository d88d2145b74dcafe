import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { InputBox, type InputBoxProps } from "@/components/ui/input-box";
import { useIsLargeText } from "@/hooks/use-is-large-text";

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <InputBox
      role="searchbox"
      // A placeholder does not wrap, so large text gets a short one.
      placeholder={isLargeText ? t("common.search") : (placeholder ?? props.label)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={
        props.value !== "" && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              iconSize={20}
              color="textSecondary"
              label={t("common.clearSearch")}
              onPress={() => props.onChangeText("")}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginVertical: -2, marginRight: -12 } });
