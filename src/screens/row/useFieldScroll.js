import { useCallback, useRef } from 'react';

const scrollMargin = 16;

/** `contentRef` goes on the View that holds all content of the ScrollView with `scrollRef`. */
export function useFieldScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewsByFieldId = useRef(new Map());

  const registerField = useCallback((fieldId, view) => {
    if (view) viewsByFieldId.current.set(fieldId, view);
    else viewsByFieldId.current.delete(fieldId);
  }, []);

  function scrollToView(view) {
    view?.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - scrollMargin) });
    });
  }

  const scrollToField = (field) => scrollToView(viewsByFieldId.current.get(field.id));

  return { scrollRef, contentRef, registerField, scrollToField, scrollToView };
}
