import { createContext, type ReactElement, use, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** The views of a form that show an error now. */
export const ErrorViewsContext = createContext<Set<View> | undefined>(undefined);

/** A view that `FormScreen` scrolls to after a refused save, if it has an error. */
export function ErrorAnchor({ hasError, ...viewProps }: ViewProps & { hasError: boolean }): ReactElement {
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!hasError || !view) return undefined;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [hasError, errorViews]);
  return <View ref={viewRef} collapsable={false} {...viewProps} />;
}
