import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardList, ListRow, Section, Text} from '../../components';
import {formatOrderNumber} from '../../orders/orderText';
import {useDocumentOutput} from '../../orders/print/useDocumentOutput';
import {createProofOfDeliveryHtml} from './proofOfDeliveryHtml';
import {SignatureImage} from './SignatureImage';

export function ProofSection({delivery, clinic}) {
  const {t} = useTranslation('deliveries');
  const {proofOfDelivery: proof, order} = delivery;
  const {printDocument, shareDocument} = useDocumentOutput('delivery', delivery.id, () => ({
    html: createProofOfDeliveryHtml({proof, order, clinic}, t),
    name: `${formatOrderNumber(order, t)} ${t('proof.title')}`,
  }));

  return (
    <Section title={t('proof.title')} icon="lock-outline">
      <CardList>
        <View style={styles.signature}>
          <SignatureImage path={proof.signaturePath} />
          <Text variant="caption" color="secondaryText" align="center">
            {[proof.signerName, proof.signerRelationship].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <ListRow icon="printer-outline" title={t('proof.print')} onPress={printDocument} />
        <ListRow icon="export-variant" title={t('proof.share')} onPress={shareDocument} />
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({signature: {paddingBottom: 12}});
