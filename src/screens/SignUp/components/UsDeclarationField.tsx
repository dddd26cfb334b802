import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FieldFrame, getFieldBorderClass, Text } from '@/components';
import { joinClasses } from '@/utils';

interface UsDeclarationFieldProps {
  value: boolean | undefined;
  error?: string;
  onChange: (isUsPerson: boolean) => void;
}

/** A legal declaration, so neither answer is selected in advance. */
export function UsDeclarationField({ value, error, onChange }: UsDeclarationFieldProps) {
  const { t } = useTranslation();
  const question = t('auth.signUpForm.usQuestion');

  return (
    <FieldFrame label={question} error={error}>
      <View role="radiogroup" aria-label={question} className="flex-row gap-3">
        {[false, true].map((answer) => (
          <Pressable
            key={String(answer)}
            role="radio"
            aria-checked={value === answer}
            onPress={() => onChange(answer)}
            className={joinClasses(
              'min-h-button flex-1 flex-row items-center gap-3 rounded-control border bg-raised px-3.5 active:opacity-70',
              getFieldBorderClass(Boolean(error), value === answer),
            )}
          >
            <View
              className={joinClasses(
                'h-5 w-5 rounded-full',
                value === answer ? 'border-[6px] border-brand' : 'border-[1.5px] border-muted',
              )}
            />
            <Text weight="medium">{t(answer ? 'auth.signUpForm.yes' : 'auth.signUpForm.no')}</Text>
          </Pressable>
        ))}
      </View>
    </FieldFrame>
  );
}
