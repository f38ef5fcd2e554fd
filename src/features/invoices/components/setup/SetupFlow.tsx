import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { showErrorToast } from '@/components/common/showErrorToast';
import { confirmDiscard } from '@/components/common/useDiscardConfirmation';
import { formatTaxId, normalizeTaxId } from '@/domain/taxId';
import { useFormatters } from '@/locales/FormatProvider';
import { useWorkspace } from '@/store/hooks';

import { CertificateStep } from './CertificateStep';
import { CompanyFields, EnvironmentFields, ServiceFields } from './IssuerFields';
import { SetupOverview } from './SetupOverview';
import { StepFrame } from './StepFrame';
import { useSaveIssuer } from '../../hooks/useInvoiceSetup';
import { buildIssuerValues, createIssuerSchema } from '../../invoiceForms';
import { isSameCompany } from '../../invoiceRules';
import type { Certificate, InvoiceSetup } from '../../invoiceTypes';
import { getAdjacentStep, STEP_FIELDS, type IssuerStep, type SetupStep } from '../../setupSteps';

export function SetupFlow({ setup }: { setup: InvoiceSetup }): ReactNode {
  const navigation = useNavigation();
  const { lineOfWork } = useWorkspace();
  const { formatQuantity } = useFormatters();
  const { mutate: saveIssuer, isPending } = useSaveIssuer();
  const isGuided = setup.issuer === null;
  // Null shows the overview or, with nothing saved yet, the first step.
  const [step, setStep] = useState<SetupStep | null>(null);
  const form = useForm({
    resolver: zodResolver(createIssuerSchema(setup.certificate?.taxId ?? '')),
    defaultValues: buildIssuerValues(setup, lineOfWork, formatQuantity),
    mode: 'onTouched',
  });
  const { isDirty } = form.formState;

  function showOverview(savedSetup: InvoiceSetup): void {
    form.reset(buildIssuerValues(savedSetup, lineOfWork, formatQuantity));
    setStep(null);
  }

  // Going back, by button or gesture, leaves the step before it leaves the screen.
  usePreventRemove(step !== null, async ({ data }) => {
    const previousStep = isGuided && step && getAdjacentStep(step, -1);
    if (previousStep) return setStep(previousStep);
    if (isDirty && !(await confirmDiscard())) return;
    if (isGuided) navigation.dispatch(data.action);
    else showOverview(setup);
  });

  function finishCertificateStep({ taxId }: Certificate): void {
    const isNewCompany = !isSameCompany(normalizeTaxId(form.getValues('taxId')), taxId);
    if (isNewCompany) form.setValue('taxId', formatTaxId(taxId));
    if (isGuided || isNewCompany) setStep('company');
    else showOverview(setup);
  }

  async function submitStep(issuerStep: IssuerStep): Promise<void> {
    if (!(await form.trigger(STEP_FIELDS[issuerStep], { shouldFocus: true }))) return;
    const nextStep = isGuided && getAdjacentStep(issuerStep, 1);
    if (nextStep) return setStep(nextStep);
    await form.handleSubmit(
      (issuer) => saveIssuer(issuer, { onSuccess: showOverview, onError: showErrorToast }),
      // Only the CNPJ becomes invalid outside its step, when the certificate is replaced.
      () => setStep('company'),
    )();
  }

  if (step === null && setup.issuer && setup.certificate) {
    return <SetupOverview issuer={setup.issuer} certificate={setup.certificate} onEdit={setStep} />;
  }
  if (step === null || step === 'certificate') {
    return (
      <CertificateStep
        certificate={setup.certificate}
        isGuided={isGuided}
        onDone={finishCertificateStep}
      />
    );
  }
  return (
    <StepFrame
      step={step}
      isGuided={isGuided}
      isSaving={isPending}
      onSubmit={() => submitStep(step)}
    >
      <FormProvider {...form}>
        {step === 'company' && <CompanyFields />}
        {step === 'service' && <ServiceFields />}
        {step === 'environment' && <EnvironmentFields />}
      </FormProvider>
    </StepFrame>
  );
}
