// Starts a pool, prints the id of its child process and stays alive.
import { createCommandImage, createFakePool } from './createFakePool';

async function printChildId() {
  const { store } = await createFakePool().recognize(await createCommandImage('read'));
  console.log(store);
}

void printChildId();
