import { scanMarkup, type Attributes } from '../unfurl/scan-markup';
import { assertEntryCount, createDamagedFileError } from './place-file-error';

interface XmlElement {
  name: string;
  attributes: Attributes;
  text: string;
}

export interface XmlRecord extends XmlElement {
  /** The first descendant for each "parent/child" pair of names, such as "Point/coordinates". */
  descendants: Map<string, XmlElement>;
}

/** Drops a namespace prefix. KML's custom fields are named after the field: "Data:url". */
function getElementName(tagName: string, attributes: Attributes): string {
  const localName = tagName.slice(tagName.indexOf(':') + 1);
  const isCustomField = localName === 'Data' || localName === 'SimpleData';
  return isCustomField ? `Data:${attributes.name?.toLowerCase()}` : localName;
}

/** Collects the elements of `xml` that have one of `recordNames`, at any depth. */
export function collectXmlRecords(
  xml: string,
  recordNames: string[],
): { rootName: string; records: XmlRecord[] } {
  const records: XmlRecord[] = [];
  const openElements: XmlElement[] = [];
  let openRecord: XmlRecord | undefined;
  let rootName: string | undefined;

  function onOpenTag(tagName: string, attributes: Attributes): void {
    const element = { name: getElementName(tagName, attributes), attributes, text: '' };
    if (!openRecord && recordNames.includes(element.name)) {
      openRecord = { ...element, descendants: new Map() };
      assertEntryCount(records.push(openRecord));
      openElements.push(openRecord);
      return;
    }
    const key = `${openElements.at(-1)?.name}/${element.name}`;
    if (openRecord && !openRecord.descendants.has(key)) openRecord.descendants.set(key, element);
    openElements.push(element);
  }

  function onText(text: string): void {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }

  function onCloseTag(_tagName: string, isImplied: boolean): void {
    const element = openElements.pop();
    if (element === openRecord) openRecord = undefined;
    if (openElements.length === 0 && !isImplied) rootName = element?.name;
  }

  scanMarkup(xml, { onOpenTag, onText, onCloseTag }, { xmlMode: true });
  if (rootName === undefined) throw createDamagedFileError();
  return { rootName, records };
}
