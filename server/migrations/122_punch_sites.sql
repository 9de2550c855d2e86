-- No foreign key: its check would lock the site's row for every punch there.
-- Sites are never deleted.
ALTER TABLE punches ADD site_id uuid;
ALTER TABLE refused_punches ADD site_id uuid;

CREATE INDEX sites_by_latitude ON sites (company_id, lat);

-- An employee may have changed sites since a punch, so only its position says
-- where it was: at the home site if it was inside and lies there, and otherwise
-- at the only site that holds it. 0.01 degrees of latitude exceed any radius.
WITH matches AS (
  SELECT
    punches.id,
    sites.id AS site_id,
    punches.inside_site AND sites.id = employees.site_id AS is_home_site,
    count(*) OVER (PARTITION BY punches.id) AS site_count
  FROM punches
  JOIN employees ON employees.id = punches.employee_id
  JOIN sites ON sites.company_id = punches.company_id
    AND sites.lat BETWEEN punches.lat - 0.01 AND punches.lat + 0.01
  WHERE sites.radius_m >= 6371000 * acos(greatest(-1, least(1,
    cosd(sites.lat - punches.lat)
      - cosd(sites.lat) * cosd(punches.lat) * (1 - cosd(sites.lng - punches.lng))
  )))
)
UPDATE punches
SET site_id = matches.site_id
FROM matches
WHERE matches.id = punches.id AND (is_home_site OR site_count = 1);

DROP INDEX sites_by_latitude;
