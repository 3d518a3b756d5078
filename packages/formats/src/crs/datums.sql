-- Extracts datums.json from the EPSG dataset in PROJ's database. It needs SQLite 3.44:
--   sqlite3 /usr/share/proj/proj.db < datums.sql > datums.json
WITH helmert AS (
  -- Rotations in radians, with the sign of the position vector convention that proj4 uses.
  SELECT h.code, source_crs_code AS crs_code, accuracy, tx, ty, tz,
    coalesce(px, 0) AS px, coalesce(py, 0) AS py, coalesce(pz, 0) AS pz,
    coalesce(rx * angle.conv_factor, 0) * iif(method_code IN (9607, 9636), -1, 1) AS rx,
    coalesce(ry * angle.conv_factor, 0) * iif(method_code IN (9607, 9636), -1, 1) AS ry,
    coalesce(rz * angle.conv_factor, 0) * iif(method_code IN (9607, 9636), -1, 1) AS rz,
    coalesce(scale_difference * scale.conv_factor, 0) AS s
  FROM helmert_transformation h
  LEFT JOIN unit_of_measure angle ON angle.code = rotation_uom_code
  LEFT JOIN unit_of_measure scale ON scale.code = scale_difference_uom_code
  -- ETRS89 (4258) is within 1 m of WGS84.
  WHERE h.auth_name = 'EPSG' AND target_crs_code IN (4326, 4258) AND NOT h.deprecated
    AND method_code IN (9603, 9606, 9607, 9636, 1063)
    AND h.code NOT IN (
      SELECT superseded_code FROM supersession
      WHERE replacement_table_name = 'helmert_transformation' AND same_source_target_crs
    )
),
shift AS (
  SELECT crs.datum_code, accuracy, max(abs(tx), abs(ty), abs(tz)) AS max_translation,
    json_object(
      'boundingBox', json_array(west_lon, south_lat, east_lon, north_lat),
      'accuracyM', accuracy,
      -- The pivot of a Molodensky-Badekas transformation moves to the geocentre.
      'toWgs84', printf('%.7g,%.7g,%.7g,%.7g,%.7g,%.7g,%.7g',
        tx - s * px + rz * py - ry * pz, ty - s * py - rz * px + rx * pz,
        tz - s * pz + ry * px - rx * py,
        degrees(rx) * 3600, degrees(ry) * 3600, degrees(rz) * 3600, s * 1e6)
    ) AS entry,
    -- PROJ's order of preference.
    row_number() OVER (ORDER BY extent.name LIKE '%- offshore%', accuracy,
      abs(east_lon - west_lon) * (north_lat - south_lat), helmert.code DESC) AS priority
  FROM helmert
  JOIN usage ON object_table_name = 'helmert_transformation' AND object_auth_name = 'EPSG'
    AND object_code = helmert.code
  JOIN extent ON extent.auth_name = 'EPSG' AND extent.code = extent_code
  -- Method 9601 links a datum to its variant with another prime meridian, such as "NTF (Paris)".
  JOIN geodetic_crs crs ON crs.auth_name = 'EPSG' AND crs.code IN (
    SELECT crs_code UNION
    SELECT source_crs_code FROM other_transformation
    WHERE method_code = 9601 AND target_crs_code = crs_code AND name LIKE '%) to %' AND NOT deprecated
  )
),
-- Project datums on the WGS84 ellipsoid, which EPSG defines by a shift from WGS84 or ETRS89.
offset_datum AS (
  SELECT datum_code FROM helmert_transformation h
  JOIN geodetic_crs crs ON crs.auth_name = target_crs_auth_name AND crs.code = target_crs_code
  WHERE h.auth_name = 'EPSG' AND NOT h.deprecated AND translation_uom_code = 9001
    AND (h.name LIKE 'WGS 84 to %' OR h.name LIKE 'ETRS89% to %') AND max(abs(tx), abs(ty), abs(tz)) > 3
),
datum_crs AS (
  SELECT datum_code, code FROM geodetic_crs WHERE auth_name = 'EPSG' AND type = 'geographic 2D'
  UNION
  SELECT datum_code, projected.code FROM projected_crs projected
  JOIN geodetic_crs crs ON crs.auth_name = 'EPSG' AND crs.code = geodetic_crs_code
  WHERE projected.auth_name = 'EPSG'
)
SELECT '[' || group_concat(char(10) || json_object(
  'name', datum.name,
  'aliases', json((SELECT json_group_array(DISTINCT alt_name) FROM alias_name
    WHERE table_name = 'geodetic_datum' AND auth_name = 'EPSG' AND code = datum.code)),
  'epsgCodes', json((SELECT json_group_array(code) FROM datum_crs WHERE datum_code = datum.code)),
  'shifts', json((SELECT json_group_array(json(entry) ORDER BY priority) FROM shift
    WHERE datum_code = datum.code AND accuracy <= 15))
)) || char(10) || ']'
FROM geodetic_datum datum
JOIN ellipsoid ON ellipsoid.auth_name = 'EPSG' AND ellipsoid.code = ellipsoid_code
WHERE datum.auth_name = 'EPSG' AND NOT datum.deprecated AND (
  semi_major_axis != 6378137 OR datum.name LIKE '%Intermediate%' OR datum.code IN offset_datum
  OR (SELECT min(max_translation) FROM shift WHERE datum_code = datum.code) > 3
);
