import {z} from 'zod';
import {isSignatureDrawn} from './signaturePath';

export const SIGNERS = ['patient', 'designee', 'none'];

export const completionSchema = z
  .object({
    fittingNote: z.string().trim(),
    signer: z.enum(SIGNERS),
    signerName: z.string().trim(),
    signerRelationship: z.string().trim(),
    signaturePath: z.string(),
    address: z.string().trim(),
    items: z.array(z.any()),
  })
  .superRefine((values, context) => {
    const isSigned = values.signer !== 'none';
    const isDesignee = values.signer === 'designee';
    const missingFields = {
      signerName: isDesignee && values.signerName === '',
      signerRelationship: isDesignee && values.signerRelationship === '',
      address: isSigned && values.address === '',
      signaturePath: isSigned && !isSignatureDrawn(values.signaturePath),
    };
    Object.keys(missingFields)
      .filter((field) => missingFields[field])
      .forEach((field) =>
        context.addIssue({code: 'custom', path: [field], message: `deliveries:proof.errors.${field}`}),
      );
  });

/** Returns the proofOfDelivery of a payload, or null when nobody signed. */
export function createProofOfDelivery(values, {patientName, deviceName, signedAt}) {
  if (values.signer === 'none') {
    return null;
  }
  const isDesignee = values.signer === 'designee';
  return {
    signerName: isDesignee ? values.signerName : patientName,
    signerRelationship: isDesignee ? values.signerRelationship : '',
    signaturePath: values.signaturePath,
    address: values.address,
    items: values.items,
    patientName,
    deviceName,
    signedAt,
  };
}
