import { mailboxes } from './mailbox/mailboxes';
import { demoBank } from './standIns/demoBank';
import { demoTelecom } from './standIns/demoTelecom';
import type { Context } from '../../context';
import { createAddressGuard } from '../publicAddress';

/** Fills the catalogue with the services that this server has code for. */
export function addProviders({ catalogue, settings, clock }: Context): void {
  const guard = createAddressGuard(settings);
  const builtIn = [
    ...mailboxes({ guard }),
    ...(settings.mode === 'local' ? [demoTelecom(clock), demoBank(clock)] : []),
  ];
  catalogue.add(() => builtIn);
}
