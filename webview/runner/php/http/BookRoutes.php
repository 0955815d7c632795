<?php

namespace Trunkline\Sandbox;

/** The practice API's /books routes. */
final class BookRoutes
{
    private const DEFAULT_PAGE_SIZE = 5;
    private const MAX_PAGE_SIZE = 20;
    private const EMPTY_BOOK = ['id' => null, 'title' => null, 'author' => null, 'year' => null, 'price' => null];
    private const INITIAL_ROWS = [
        [1, 'Pride and Prejudice', 'Jane Austen', 1813, 799],
        [2, 'Frankenstein', 'Mary Shelley', 1818, 650],
        [3, 'Jane Eyre', 'Charlotte Brontë', 1847, 899],
        [4, 'Great Expectations', 'Charles Dickens', 1861, 950],
        [5, 'The Time Machine', 'H. G. Wells', 1895, 499],
        [6, 'Dracula', 'Bram Stoker', 1897, 725],
        [7, 'Emma', 'Jane Austen', 1815, 799],
        [8, 'Mrs Dalloway', 'Virginia Woolf', 1925, 850],
        [9, 'Things Fall Apart', 'Chinua Achebe', 1958, 999],
        [10, 'The War of the Worlds', 'H. G. Wells', 1898, 599],
        [11, 'One Hundred Years of Solitude', 'Gabriel García Márquez', 1967, 1099],
        [12, 'Kindred', 'Octavia E. Butler', 1979, 1050],
    ];

    public static function createInitialState(): array
    {
        $books = array_map(fn (array $row) => array_combine(array_keys(self::EMPTY_BOOK), $row), self::INITIAL_ROWS);
        return ['books' => array_column($books, null, 'id'), 'nextBookId' => count($books) + 1];
    }

    public static function listBooks(array $query, array $state): array
    {
        $page = self::parseInteger($query['page'] ?? 1, min: 1);
        $pageSize = self::parseInteger($query['per_page'] ?? self::DEFAULT_PAGE_SIZE, min: 1, max: self::MAX_PAGE_SIZE);
        $titlePart = $query['q'] ?? '';
        $authorPart = $query['author'] ?? '';
        $errors = array_filter([
            'page' => $page === null ? 'Page must be a whole number from 1' : null,
            'per_page' => $pageSize === null ? 'Per page must be from 1 to ' . self::MAX_PAGE_SIZE : null,
            'q' => is_string($titlePart) ? null : 'Search must be text',
            'author' => is_string($authorPart) ? null : 'Author must be text',
        ]);
        if ($errors) {
            return JsonResponse::fromFieldErrors($errors);
        }

        $books = array_filter(
            $state['books'],
            fn (array $book) => mb_stripos($book['title'], $titlePart) !== false
                && mb_stripos($book['author'], $authorPart) !== false,
        );
        $pages = array_chunk($books, $pageSize);
        $nextUrl = PracticeApi::ORIGIN . '/books?' . http_build_query([...$query, 'page' => $page + 1]);
        return JsonResponse::fromData([
            'data' => $pages[$page - 1] ?? [],
            'page' => $page,
            'per_page' => $pageSize,
            'total' => count($books),
            'total_pages' => count($pages),
            'next' => $page < count($pages) ? $nextUrl : null,
        ]);
    }

    public static function handleBookRequest(array $request, int $id, array &$state): array
    {
        $book = $state['books'][$id] ?? null;
        if ($book === null) {
            return JsonResponse::fromError(404, 'Book not found');
        }
        if ($request['method'] === 'DELETE') {
            unset($state['books'][$id]);
            return JsonResponse::fromText('', 204);
        }
        return match ($request['method']) {
            'GET', 'HEAD' => JsonResponse::fromData($book),
            'PUT' => self::saveBook($request, ['id' => $id], $state),
            'PATCH' => self::saveBook($request, $book, $state),
        };
    }

    /** Stores the request's fields on top of $baseBook, whose id is kept. */
    public static function saveBook(array $request, array $baseBook, array &$state): array
    {
        $mediaType = strtolower(trim(explode(';', $request['headers']['content-type'] ?? '')[0]));
        if ($mediaType === 'application/json') {
            $fields = json_decode($request['body'], true);
        } elseif ($mediaType === 'application/x-www-form-urlencoded') {
            parse_str($request['body'], $fields);
        } elseif ($mediaType === 'multipart/form-data') {
            $fields = $request['multipartFields'] ?? [];
        } else {
            return JsonResponse::fromError(415, 'Unsupported media type');
        }
        if (!is_array($fields)) {
            return JsonResponse::fromError(400, 'Invalid JSON');
        }

        $id = $baseBook['id'];
        $knownFields = array_intersect_key($fields, self::EMPTY_BOOK);
        [$book, $errors] = self::validateBook([...self::EMPTY_BOOK, ...$baseBook, ...$knownFields, 'id' => $id]);
        if ($errors) {
            return JsonResponse::fromFieldErrors($errors);
        }

        $state['books'][$id] = $book;
        if ($id !== $state['nextBookId']) {
            return JsonResponse::fromData($book);
        }
        $state['nextBookId']++;
        return JsonResponse::fromData($book, 201, ['Location' => "/books/$id"]);
    }

    /** @return array{array, array} The normalized book, and error messages by field. */
    private static function validateBook(array $book): array
    {
        $errors = [];
        foreach (['title', 'author'] as $field) {
            $book[$field] = is_string($book[$field]) ? trim($book[$field]) : '';
            if ($book[$field] === '') {
                $errors[$field] = ucfirst($field) . ' is required';
            }
        }
        foreach (['year', 'price'] as $field) {
            if ($book[$field] === null) {
                continue;
            }
            $book[$field] = self::parseInteger($book[$field], min: 0);
            if ($book[$field] === null) {
                $errors[$field] = ucfirst($field) . ' must be a whole number';
            }
        }
        return [$book, $errors];
    }

    private static function parseInteger(mixed $value, int $min, int $max = PHP_INT_MAX): ?int
    {
        return filter_var($value, FILTER_VALIDATE_INT, [
            'options' => ['min_range' => $min, 'max_range' => $max],
            'flags' => FILTER_NULL_ON_FAILURE,
        ]);
    }
}
