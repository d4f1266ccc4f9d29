import { useLocalSearchParams } from 'expo-router';

import { Editor } from '@/components/editor/editor';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

export default function EditorScreen() {
  const [id] = [useLocalSearchParams().id].flat(); // An address may repeat the parameter.
  return <Editor key={id} id={id || undefined} />;
}
