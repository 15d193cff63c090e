import debounce from 'lodash.debounce';
import { type ReactElement, type Ref, useEffect, useMemo } from 'react';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { MAX_TEXT_SCALE } from '@/lib/layout';

import { Box } from '../elements/Box';
import { Glyph } from '../text/Glyph';

const DEBOUNCE_MS = 100;
const MAX_LENGTH = 100;

type SearchFieldProps = { ref: Ref<TextInput>; label: string; onSearch: (text: string) => void };

// Uncontrolled, so that a render never interrupts a Hangul syllable being composed.
export function SearchField({ ref, label, onSearch }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const handleChangeText = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);

  useEffect(() => handleChangeText.cancel, [handleChangeText]);

  return (
    <Box className="justify-center">
      <TextInput
        ref={ref}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondary}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        maxLength={MAX_LENGTH}
        className="min-h-11 rounded-group bg-card py-2 pl-10 pr-3 text-[1rem] text-label"
        onChangeText={handleChangeText}
      />
      <View pointerEvents="none" className="absolute left-3">
        <Glyph name="search" size={18} tone="secondary" />
      </View>
    </Box>
  );
}
