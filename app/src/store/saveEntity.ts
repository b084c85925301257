/** Replaces the entity that has the id of `entity`, or appends `entity` when there is none. */
export function saveEntity<Entity extends { id: string }>(
  entities: readonly Entity[],
  entity: Entity,
): Entity[] {
  const isKnown = entities.some(({ id }) => id === entity.id);
  return isKnown ? entities.map((other) => (other.id === entity.id ? entity : other)) : [...entities, entity];
}
