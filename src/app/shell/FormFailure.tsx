import { type ComponentProps, createContext, type ReactElement, type RefObject, use } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { Notice } from '@/components/Notice';
import type { Form } from '@/hooks/useForm';

export const ScreenScroll = createContext<RefObject<ScrollView | null> | null>(null);

interface FormFailureProps extends Pick<ComponentProps<typeof Notice>, 'action'> {
  failure: Form<object>['failure'];
}

/** Says why a form was not sent. It stands above the button, and scrolls both into view. */
export function FormFailure({ failure, action }: FormFailureProps): ReactElement | null {
  const { t } = useTranslation();
  const scroll = use(ScreenScroll);
  return (
    failure && (
      <View onLayout={() => scroll?.current?.scrollToEnd()}>
        <Notice tone="bad" title={failure.text} text={t('common.failure.kept')} action={action} />
      </View>
    )
  );
}
