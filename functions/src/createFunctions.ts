import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { type HttpsOptions, onRequest } from 'firebase-functions/https';

import { annualSummaryRequestSchema } from '@contracts/annualSummary';
import { diagnoseRequestSchema } from '@contracts/diagnose';
import { extractReceiptRequestSchema } from '@contracts/extractReceipt';
import { verifySubscriptionRequestSchema } from '@contracts/verifySubscription';

import { generateAnnualSummary } from './endpoints/annualSummary';
import { diagnosePhoto } from './endpoints/diagnose';
import { extractReceipt } from './endpoints/extractReceipt';
import { verifySubscription } from './endpoints/verifySubscription';
import { createInstallations } from './installations';
import type { Model } from './model/Model';
import { createRequestHandler, type Endpoint } from './requestHandler';
import type { StoreVerifiers } from './verifiers/StoreVerifier';

const RUNTIME_OPTIONS = {
  region: 'us-central1',
  maxInstances: 5,
  // Each request in flight holds several copies of a body of up to 4 MB.
  concurrency: 20,
  memory: '1GiB',
  timeoutSeconds: 30,
} satisfies HttpsOptions;

/** The getters run inside a request, because a secret has no value while the code is deployed. */
interface Dependencies {
  getModel: () => Model;
  modelSecrets?: HttpsOptions['secrets'];
  getVerifiers: () => StoreVerifiers;
  verifierSecrets?: HttpsOptions['secrets'];
}

export function createFunctions({
  getModel,
  modelSecrets = [],
  getVerifiers,
  verifierSecrets = [],
}: Dependencies) {
  const installations = createInstallations(getAuth(initializeApp()));

  function defineFunction<Body>(secrets: HttpsOptions['secrets'], endpoint: Endpoint<Body>) {
    return onRequest(
      { ...RUNTIME_OPTIONS, secrets },
      createRequestHandler(installations, endpoint),
    );
  }

  return {
    diagnose: defineFunction(modelSecrets, {
      requestSchema: diagnoseRequestSchema,
      execute: (request) => diagnosePhoto(getModel(), request),
    }),
    extractReceipt: defineFunction(modelSecrets, {
      requestSchema: extractReceiptRequestSchema,
      execute: (request) => extractReceipt(getModel(), request),
    }),
    annualSummary: defineFunction(modelSecrets, {
      requestSchema: annualSummaryRequestSchema,
      requiresPro: true,
      execute: (request) => generateAnnualSummary(getModel(), request),
    }),
    verifySubscription: defineFunction(verifierSecrets, {
      requestSchema: verifySubscriptionRequestSchema,
      execute: (request, { uid }) =>
        verifySubscription(getVerifiers(), installations, uid, request),
    }),
  };
}
