import { openTab, press, renderApp } from './renderApp';

export async function openBites(services) {
  await renderApp(services);
  await openTab('Bites');
}

export async function openBite(services, title = /^Me · Right arm/) {
  await openBites(services);
  await press(title);
}

export async function openNewBiteEditor(services) {
  await openBites(services);
  await press('Add bite');
}

export async function chooseLocation(name) {
  await press(/Choose from a list/);
  await press(name, 'radio');
}
