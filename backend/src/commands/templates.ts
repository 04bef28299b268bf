import { appLink, chatLink, describeTemplate, TEXT_KINDS, TEXTS } from '@rel/domain/rules/texts';
import { type Environment, readPublicUrl } from '../config/settings';

export function templates(environment: Environment): void {
  const url = readPublicUrl(environment);
  const entries = TEXT_KINDS.map((kind) => {
    const { template, sample } = describeTemplate(kind, url);
    return `${kind}: ${TEXTS[kind].label}\n  Template  ${template}\n  Sample    ${sample}`;
  });
  console.log(`Whitelist these links on your DLT portal:

  Dynamic   ${chatLink(url, '').replace(/\?.*/, '?')}
  Static    ${appLink(url)}

Register each template exactly, as English text in the category Service Implicit:

${entries.join('\n\n')}

Then set the ids that you are given:

  SMS_ENTITY_ID=…
  SMS_TEMPLATE_IDS=${TEXT_KINDS.map((kind) => `${kind}=…`).join(',')}`);
}
