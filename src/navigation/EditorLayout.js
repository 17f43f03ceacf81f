import { useEffect } from 'react';
import { useToast } from '../hooks/useToast';

/** Dismisses the previous save's toast, which would cover an editor's footer or tools, with its Undo next to Save. */
export function EditorLayout({ children }) {
  const { dismissToast } = useToast();

  useEffect(() => {
    dismissToast();
  }, [dismissToast]);

  return children;
}
