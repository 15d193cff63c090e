const BRACKETS = /\s*[([]([^()[\]]*)[)\]]/g;
const DUBBED = /^(더빙|우리말 ?(녹음|더빙)|dub(bed)?)$/i;
const SUBTITLED = /^((한글 ?)?자막|sub(titled)?)$/i;
const PROJECTION = /^((imax|laser|4dx|screenx|atmos|[23]d) ?)+$/i;
const EVENT = /^(무대 ?인사|GV|응원 ?상영회?|싱어롱|.*패키지)$/i;

function isEvent(tag: string): boolean {
  return ![DUBBED, SUBTITLED, PROJECTION].some((kind) => kind.test(tag));
}

/** Takes the known version tags out of a title's brackets, and keeps whatever else they hold. */
export function splitTitle(tagged: string): { title: string; tags: string[] } {
  const tags: string[] = [];
  const stripped = tagged.replace(BRACKETS, (brackets, content: string) => {
    const parts = content.split(',');
    tags.push(...parts.map((part) => part.trim()).filter((tag) => EVENT.test(tag) || !isEvent(tag)));
    const kept = parts.filter((part) => !tags.includes(part.trim()));
    return kept.length === 0 ? '' : brackets.replace(content, () => kept.join(',').trim());
  });
  return stripped.trim() ? { title: stripped.trim(), tags } : { title: tagged, tags: [] };
}

/** A tag that names neither a language nor a projection names an event. */
export function sortTags(tags: readonly string[]): { language: string; events: string[] } {
  const has = (kind: RegExp): boolean => tags.some((tag) => kind.test(tag));
  const subtitles = has(SUBTITLED) ? '자막' : '';
  return { language: has(DUBBED) ? '더빙' : subtitles, events: tags.filter(isEvent) };
}
