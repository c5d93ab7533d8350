export { ProofScreen as default } from '../../../../../features/trips/proof/proof-screen';
