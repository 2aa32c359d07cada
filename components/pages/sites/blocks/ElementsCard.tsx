import { useState } from 'react';

import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PhotoImage } from '@/components/common/PhotoImage';
import { findInstallation } from '@/components/pages/sites/findInstallation';
import type { SiteDetail } from '@/domain/api/sites';
import type { SiteElement } from '@/domain/api/visits';
import { formatArea, formatElementSummary, getTotalAreaSqFt } from '@/domain/elements';
import { formatCount } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

import { ElementSheet } from './ElementSheet';

export function ElementsCard({ site }: { site: SiteDetail }) {
  const { elements } = site;
  const [openElement, setOpenElement] = useState<SiteElement | null>(null);

  if (elements.length === 0) {
    return (
      <Card title="Elements">
        <ListRow
          isFlush
          icon="ruler"
          title="No elements yet"
          subtitle="The recce records each element’s size and photos."
        />
      </Card>
    );
  }
  return (
    <Card
      title="Elements"
      accessory={joinDetails(formatCount(elements.length), formatArea(getTotalAreaSqFt(elements)))}
    >
      {elements.map((element) => (
        <ListRow
          key={element.id}
          isFlush
          title={element.type}
          subtitle={formatElementSummary(element)}
          leading={element.photos[0] && <PhotoImage photo={element.photos[0]} className="h-[52px] w-16" />}
          trailing={
            findInstallation(site.deployment, element)?.notInstalledReason ? (
              <Badge label="Not installed" tone="amber" />
            ) : null
          }
          onPress={() => setOpenElement(element)}
        />
      ))}
      {openElement && <ElementSheet site={site} element={openElement} onClose={() => setOpenElement(null)} />}
    </Card>
  );
}
