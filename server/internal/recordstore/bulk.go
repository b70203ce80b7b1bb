package recordstore

import (
	"encoding/json"
	"fmt"
	"reflect"
	"strings"

	"gorm.io/gorm"
)

// insertRows inserts values with one statement, and fails if one of their ids exists.
func insertRows[Entity entity](db *gorm.DB, values []Entity) error {
	return writeRows(db, values, false)
}

// replaceRows overwrites the rows that have the ids of values, with one statement.
func replaceRows[Entity entity](db *gorm.DB, values []Entity) error {
	return writeRows(db, values, true)
}

// writeRows sends all rows as one JSON parameter, using GORM's mapping of fields to columns. GORM's own batch insert
// has a parameter for each cell, so PostgreSQL would parse and cache a large statement for each row count.
func writeRows[Entity entity](db *gorm.DB, values []Entity, isReplacement bool) error {
	if len(values) == 0 {
		return nil
	}
	statement := gorm.Statement{DB: db}
	if err := statement.Parse(values); err != nil {
		return err
	}
	table := statement.Schema

	rows := make([]map[string]any, len(values))
	for index := range values {
		value := reflect.ValueOf(&values[index])
		rows[index] = make(map[string]any, len(table.DBNames))
		for column, field := range table.FieldsByDBName {
			rows[index][column] = field.ReflectValueOf(db.Statement.Context, value).Interface()
		}
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return err
	}

	query := fmt.Sprintf("INSERT INTO %[1]s (%[2]s) SELECT %[2]s FROM json_populate_recordset(NULL::%[1]s, ?::json)",
		table.Table, strings.Join(table.DBNames, ", "))
	if isReplacement {
		query += fmt.Sprintf(" ON CONFLICT (id) DO UPDATE SET (%s) = (excluded.%s)",
			strings.Join(table.DBNames, ", "), strings.Join(table.DBNames, ", excluded."))
	}
	return db.Exec(query, string(encodedRows)).Error
}
