/** Returns an element of public/index.html. */
export function getElement<Type extends Element>(id: string, ElementType: new () => Type): Type {
  const element = document.getElementById(id);
  if (!(element instanceof ElementType)) throw new Error(`Cannot find the ${ElementType.name} #${id}`);
  return element;
}
