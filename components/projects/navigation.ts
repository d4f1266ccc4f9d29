import { router } from 'expo-router';

// `navigate`, unlike `push`, makes one screen of a double tap.

export function openProject(id: string): void {
  router.navigate({ pathname: '/project/[id]', params: { id } });
}

export function openNewProject(): void {
  router.navigate('/editor');
}
