import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, type ListRowProps } from "~/components/common/ListRow";
import { Text } from "~/components/common/Text";
import { TextField } from "~/components/common/TextField";
import { Sheet } from "~/components/popups/Sheet";
import { SheetInset } from "~/components/popups/SheetInset";
import { useAsyncAction } from "~/hooks/useAsyncAction";
import { normalizeText } from "~/utils/normalizeText";
import { validateText } from "~/utils/textValidation";

export type Option<Value> = Pick<ListRowProps, "title" | "description" | "icon" | "leading"> & {
  value: Value;
};

interface OptionCreation<Value> {
  /** The search field's label, which also says that a new option can be typed. */
  fieldLabel: string;
  maxLength: number;
  getTitle: (text: string) => string;
  createValue: (text: string) => Value | Promise<Value>;
}

export interface SelectionProps<Value> {
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
}

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  /** Offers typed text that matches no option as a new one. */
  creation?: OptionCreation<Value>;
}

/** The sheet is not virtualised; the search field reaches the options past this count. */
const MAX_VISIBLE_OPTION_COUNT = 40;
const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

/** Picks one option, with a search field for long lists. */
export function OptionSheet<Value>(sheetProps: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet hasRows title={sheetProps.title} onClose={sheetProps.onClose}>
      <OptionList {...sheetProps} />
    </Sheet>
  );
}

function OptionList<Value>({
  message,
  options,
  selectedValue,
  creation,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const normalizedQuery = normalizeText(query);
  const matches = options.filter((option) => normalizeText(option.title).includes(normalizedQuery));
  // The last option stays visible because it is the one that clears a field.
  const visibleMatches = matches.filter(
    (_, index) => index < MAX_VISIBLE_OPTION_COUNT || index === matches.length - 1,
  );
  const exactMatch = matches.find((option) => normalizeText(option.title) === normalizedQuery);
  const lengthMessage = creation && validateText(query, creation);
  const canCreate =
    creation !== undefined && normalizedQuery !== "" && !exactMatch && !lengthMessage;

  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  const submission = useAsyncAction(async () => {
    if (exactMatch) selectValue(exactMatch.value);
    else if (canCreate) selectValue(await creation.createValue(query.trim()));
  });

  return (
    <>
      {message !== undefined && (
        <SheetInset>
          <Text color="onSurfaceVariant">{message}</Text>
        </SheetInset>
      )}
      {(creation || options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH) && (
        <SheetInset>
          <TextField
            isLabelHidden
            icon="magnify"
            label={creation?.fieldLabel ?? t("common.search")}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => submission.run()}
            returnKeyType="done"
            autoCorrect={false}
            errorMessage={lengthMessage ?? submission.errorMessage}
          />
        </SheetInset>
      )}
      {canCreate && (
        <ListRow icon="plus" title={creation.getTitle(query.trim())} onPress={submission.run} />
      )}
      {visibleMatches.map(({ value, ...rowProps }) => (
        <ListRow
          key={String(value)}
          {...rowProps}
          isSelected={value === selectedValue}
          onPress={() => selectValue(value)}
        />
      ))}
      {visibleMatches.length < matches.length && (
        <SheetInset>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t("common.searchForMore")}
          </Text>
        </SheetInset>
      )}
      {matches.length === 0 && !creation && normalizedQuery !== "" && (
        <SheetInset>
          <Text color="onSurfaceVariant">{t("common.noMatches", { query: query.trim() })}</Text>
        </SheetInset>
      )}
    </>
  );
}
