import { useImperativeHandle, useRef, type ComponentRef, type Ref } from 'react';
import { Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';
import type { FormErrors } from '@/libs/form';

const TOP_TO_BOTTOM = ['name', 'deadline', 'clientName', 'categoryName', 'notes'] as const;

type FieldName = (typeof TOP_TO_BOTTOM)[number];
type ViewRef = ComponentRef<typeof View> | null;

export type ErrorRevealer = { reveal: (errors: FormErrors) => void };

/** Scrolls a form to its first field with an error. */
export function useErrorReveal(ref: Ref<ErrorRevealer>) {
  const scrollerRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewRef>(null);
  const fields = useRef<Partial<Record<FieldName, ViewRef>>>({});

  function reveal(errors: FormErrors) {
    const first = TOP_TO_BOTTOM.find((name) => errors[name]);
    Keyboard.dismiss();
    // The error's line is laid out by the next frame; until then the form is too short to show it.
    requestAnimationFrame(() => {
      if (!first || !contentRef.current) return;
      fields.current[first]?.measureLayout(contentRef.current, (_, top) =>
        scrollerRef.current?.scrollTo({ y: top - spacing.sm }),
      );
    });
  }

  useImperativeHandle(ref, () => ({ reveal }));

  const fieldRef = (name: FieldName) => (view: ViewRef) => {
    fields.current[name] = view;
  };

  return { scrollerRef, contentRef, fieldRef };
}
