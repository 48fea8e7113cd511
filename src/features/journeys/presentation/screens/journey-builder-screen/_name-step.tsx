import { yupResolver } from '@hookform/resolvers/yup';
import type { Result } from 'neverthrow';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ButtonRow } from '@/core/components/button-row';
import { Card } from '@/core/components/card';
import { SCREEN_CONTENT_STYLE } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { WRITE_FAILED_NOTICE } from '@/core/notices/storage-notices';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import { getGap, type JourneyDraft } from '../../../domain/draft';
import {
  countNameCharacters,
  MAX_NAME_LENGTH,
  nameFormSchema,
  truncateName,
} from '../../../domain/journey-name';
import { getTransferBefore } from '../../../domain/transfer';
import { FooterBar } from '../../components/footer-bar';
import { LegSequence } from '../../components/leg-sequence';
import { ErrorLine, WarningLine } from '../../components/note-line';
import { draftMessages } from '../../i18n';
import type { SaveError } from '../../journeys-store';
import { FarTransferBanner } from './_far-transfer-banner';
import { builderMessages, nameMessages } from './_i18n';
import { KeyboardScreen } from './_keyboard-screen';
import { TextField } from './_text-field';

interface NameStepProps {
  readonly draft: JourneyDraft;
  readonly onChangeName: (name: string) => void;
  readonly onSave: (name: string) => Promise<Result<unknown, SaveError>>;
  readonly onBack: () => void;
}

function useSaveErrorTexts(): Readonly<Record<SaveError, string>> {
  const language = useLanguage();
  const { text } = WRITE_FAILED_NOTICE;
  return {
    ...useMessages(nameMessages).errors,
    noLegs: useMessages(builderMessages).noLegs,
    tooManyLegs: useMessages(draftMessages).errors.tooManyLegs,
    writeFailed: typeof text === 'string' ? text : text[language],
  };
}

/** Asks for the name, which starts as the destination's, and saves. */
export function NameStep({
  draft,
  onChangeName,
  onSave,
  onBack,
}: NameStepProps): ReactNode {
  const t = useMessages(nameMessages);
  const errorTexts = useSaveErrorTexts();
  const language = useLanguage();
  const { colors } = useTheme();
  const { name, legs } = draft;
  const gap = getGap(draft);
  const unreachedStop = gap?.legIndex === legs.length ? gap.to : null;
  const originName = legs[0]?.boardStop.name[language] ?? '';
  const destinationName = legs.at(-1)?.alightStop.name[language] ?? '';

  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(nameFormSchema),
    defaultValues: { name: name || truncateName(destinationName) },
  });
  const { field, fieldState, formState } = useController({
    control,
    name: 'name',
  });
  // The schema and `submit` both set a `SaveError` as the message.
  const error = fieldState.error?.message as SaveError | undefined;
  const characterCount = countNameCharacters(field.value);
  const farLegs = legs.filter(
    ({ index }) => getTransferBefore(legs, index)?.isFar
  );

  const isLocked = formState.isSubmitting || formState.isSubmitSuccessful;

  function changeName(text: string): void {
    field.onChange(text);
    onChangeName(text);
  }

  const submit = handleSubmit(async (values) => {
    const result = await onSave(values.name);
    if (result.isErr()) setError('name', { message: result.error });
  });

  return (
    <KeyboardScreen>
      <ScreenHeader title={t.title} onBack={onBack} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.field}>
          <View style={styles.labels}>
            <AppText variant="secondary" weight={600}>
              {t.label}
            </AppText>
            <AppText
              variant="secondary"
              isNumeric
              color={
                characterCount > MAX_NAME_LENGTH ? colors.danger : undefined
              }
            >
              {`${characterCount}/${MAX_NAME_LENGTH}`}
            </AppText>
          </View>
          <TextField
            aria-label={t.label}
            value={field.value}
            hasError={error !== undefined}
            selectTextOnFocus
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={changeName}
            onSubmitEditing={isLocked ? undefined : () => submit()}
          />
          {error && <ErrorLine text={errorTexts[error]} />}
        </View>
        {unreachedStop && (
          <WarningLine text={t.endsEarly(unreachedStop.name[language])} />
        )}
        {farLegs.map(({ index }) => (
          <FarTransferBanner key={index} legs={legs} legIndex={index} />
        ))}
        <ButtonRow
          actions={t.suggestions.map((suggestion) => ({
            label: suggestion,
            onPress: () => changeName(suggestion),
          }))}
        />
        <Card isPadded>
          <LegSequence
            legs={legs}
            caption={`${originName} → ${destinationName}`}
          />
        </Card>
      </ScrollView>
      <FooterBar>
        <Button
          label={farLegs.length > 0 ? t.saveAnyway : t.save}
          isDisabled={isLocked}
          onPress={submit}
        />
      </FooterBar>
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: spacing.md },
  field: { gap: 6 },
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
