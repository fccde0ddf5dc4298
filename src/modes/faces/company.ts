/** A person's id, or why the face has no name. */
type Identity = string | 'unknown' | 'far';

const FRAMES_TO_CHANGE = 2;
/** A turned head loses a name for a moment, which is not worth a remark. */
const FRAMES_TO_LOSE = 4;

/** Says whether the people in view differ from those last announced, and have for long enough. */
export function createCompanyTracker() {
  let announced: Identity[] = [];
  let candidate = { key: '', frames: 0 };
  const keyOf = (company: Identity[]) => [...company].sort().join();
  const named = (company: Identity[]) =>
    company.filter((who) => who !== 'unknown' && who !== 'far');

  return function hasChanged(company: Identity[]): boolean {
    const key = keyOf(company);
    candidate = { key, frames: key === candidate.key ? candidate.frames + 1 : 1 };
    if (key === keyOf(announced)) return false;
    const gained =
      company.length > announced.length || named(company).some((who) => !announced.includes(who));
    const needed = !announced.length ? 1 : gained ? FRAMES_TO_CHANGE : FRAMES_TO_LOSE;
    if (candidate.frames < needed) return false;
    announced = company;
    return true;
  };
}
