import { useParams } from 'react-router';

/** Reads a parameter that the page's route always has. */
export function useRouteParameter(name: string): string {
  const value = useParams()[name];
  if (value === undefined) throw new Error(`The route has no parameter "${name}"`);
  return value;
}
